import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen cannot follow imports, so this type repeats LockScreenTap.
type Tap = {
  id: string;
  accountId: string;
  date: string;
  arrowCount: number;
};

export interface Spec extends TurboModule {
  showCounter(
    accountId: string,
    date: string,
    total: number,
    label: string,
  ): Promise<void>;
  hideCounter(): Promise<void>;
  getTaps(): Promise<Tap[]>;
  removeTaps(ids: string[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCounter');
