import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PointSelection } from '../../commands/points-bulk';
import type { BulkEdit } from '../../domain/point-bulk-edit';

// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- React Navigation needs an implicit index signature, which an interface lacks.
export type Routes = {
  BoardList: undefined;
  /** Without `boardId` it creates a board. */
  BoardEditor: { boardId?: string };
  SessionList: { boardId: string };
  PointEditor: { boardId: string; opensNewPoint?: boolean };
  PointBulkEditor: PointSelection & { kind: BulkEdit['kind'] };
  PointImport: { boardId: string };
  /** Without `pointId` it opens at the first unmeasured point. */
  Capture: { sessionId: string; pointId?: string };
  SessionDetailsEditor: { sessionId: string };
  SessionDetail: { sessionId: string };
  SessionReadings: { sessionId: string };
  SessionMap: { sessionId: string; pointId?: string };
  Compare: { sessionId: string };
  Backup: undefined;
  /** `closesOnUnlock`: a blocked action is waiting for the screen to close. */
  Pro: { closesOnUnlock: boolean } | undefined;
  About: undefined;
  Licenses: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => {
    navigation.goBack();
  };
}
