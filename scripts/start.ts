import { buildWeb, serve, WEB_DIR } from './web';

const port = Number(process.env.PORT ?? 8081);

buildWeb();
serve(WEB_DIR, port).then(
  () => console.log(`\nOpen http://localhost:${port} in a browser. Ctrl+C stops the server.`),
  (error: Error) => {
    console.error(`Port ${port} could not be opened (${error.message}). Set PORT to use another.`);
    process.exit(1);
  },
);
