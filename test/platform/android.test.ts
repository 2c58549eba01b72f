import { describePhone } from './phone/suite';

describePhone('android');
