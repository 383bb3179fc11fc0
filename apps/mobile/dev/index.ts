import '@expo/metro-runtime';
import { registerApp } from '../src/register-app';
import { createServices } from '../src/services/create-services';
import { FakeBilling } from '../test/fakes/fake-billing';

registerApp({ ...createServices(), billing: new FakeBilling() });
