import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useLayout } from '../theme/use-layout';
import { Button } from './Button';
import type { ButtonVariant } from './Button';
import { IconButton } from './IconButton';

interface HeaderActionProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDisabled?: boolean;
  /** Of the labelled button. */
  variant?: ButtonVariant;
}

/** An icon in a compact window, and a labelled button in a wider one. */
export function HeaderAction({ variant = 'text', ...props }: HeaderActionProps): ReactElement {
  const isCompact = useLayout().size === 'compact';
  return isCompact ? <IconButton {...props} /> : <Button {...props} variant={variant} />;
}
