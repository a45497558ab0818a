import type { ServerModule } from '../../serverModule';
import { deleteImageFiles } from './imageFiles';
import { registerMediaRoutes } from './routes';
import { deleteUnattachedUploads } from './uploads';

export const mediaModule: ServerModule = {
  registerRoutes: registerMediaRoutes,
  jobs: { delete_upload_files: deleteImageFiles },
  sweeps: [deleteUnattachedUploads],
};
