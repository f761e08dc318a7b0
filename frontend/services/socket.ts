import { createLiveSocket } from './live-socket';
import { SERVER_URL } from './server';

/** The app's one socket. */
export const { socket, connectSocket, hurrySocket, socketOpened, onSocket, askSocket } =
  createLiveSocket(SERVER_URL);
