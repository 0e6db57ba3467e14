import { buildWeb } from './web';

buildWeb();
