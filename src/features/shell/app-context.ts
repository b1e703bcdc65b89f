import { createContext, use } from 'react';
import type { CommandContext } from '../../commands/context';

export const AppContext = createContext<CommandContext | null>(null);

export function useCommandContext(): CommandContext {
  const context = use(AppContext);
  if (!context) throw new Error('useCommandContext was called outside AppContext');
  return context;
}
