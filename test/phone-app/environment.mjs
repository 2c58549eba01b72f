import 'tsx/cjs';
import { createRequire } from 'node:module';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

const require = createRequire(import.meta.url);

/** ONNX Runtime cannot run inside Jest's sandbox, so the phone is built out here and handed in as `outside`. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.os = config.projectConfig.testEnvironmentOptions.os;
  }

  async setup() {
    await super.setup();
    this.outside = await require('./outside.ts').openOutside(this.os);
    Object.assign(this.global, { outside: this.outside, Float32Array, Uint8Array });
  }

  async teardown() {
    await this.outside?.close();
    await super.teardown();
  }
}
