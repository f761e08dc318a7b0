import { loadConfig } from '../config';
import { startServer } from '../server';

const server = await startServer(loadConfig(process.env));
server.jobs.start();
console.log(`Listening on ${server.url}`);
