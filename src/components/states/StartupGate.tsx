import type { PropsWithChildren } from 'react';
import { useStartup } from '../../hooks/useStartup';

/** Renders `children` once the stored state is restored. */
const StartupGate = ({ children }: PropsWithChildren) =>
  useStartup() && children;

export default StartupGate;
