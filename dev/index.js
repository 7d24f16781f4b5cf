import { registerApp } from '@upcurl/mobile/registerApp';

registerApp({});
