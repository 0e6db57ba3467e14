import { serve, WEB_DIR } from './web';

void serve(WEB_DIR, Number(process.env.PORT));
