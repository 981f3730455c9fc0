import type {
  BiometricPromptLabels,
  BiometricResult,
  Biometrics,
} from '../../../src/services/device/types';
import { createDeferred } from '../createDeferred';

/** A prompt stays open until the test calls `answerPrompt`. */
export class FakeBiometrics implements Biometrics {
  readonly prompts: BiometricPromptLabels[] = [];
  isEnrolled = false;
  private answer = createDeferred<BiometricResult>();

  async isAvailable() {
    return this.isEnrolled;
  }

  showPrompt(labels: BiometricPromptLabels) {
    this.prompts.push(labels);
    this.answer = createDeferred();
    return this.answer.promise;
  }

  answerPrompt(result: BiometricResult): void {
    this.answer.resolve(result);
  }
}
