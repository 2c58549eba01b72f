import { describePhone } from './phone/suite';

describePhone('ios');
