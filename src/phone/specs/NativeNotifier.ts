import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen cannot follow imports, so these types repeat src/services/notifier.ts.
type Signal = {
  atMs: number;
  blastCount: number;
  isAudible: boolean;
  label: string;
};

type Phase = {
  kind: string;
  startMs: number;
  countdownEndMs: number;
  label: string;
};

export interface Spec extends TurboModule {
  getUptimeMs(): number;
  schedule(title: string, signals: Signal[], phases: Phase[]): Promise<void>;
  cancel(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeNotifier');
