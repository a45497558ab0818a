import type { ClientToServerEvents, ServerToClientEvents } from '@luumo/contract/socketEvents';
import { io, type Socket } from 'socket.io-client';

export const socket: Socket<ServerToClientEvents, ClientToServerEvents> = io({ autoConnect: false });
