import multer from 'multer';
import { ApiError } from './ApiError.js';

const MAX_TEXT_FIELDS = 20;

/** Creates a `bodyParser` for a multipart body with one file, named "file", which it puts in `request.file`. */
export function createUploadParser({ limitBytes }) {
  const parseUpload = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: limitBytes, files: 1, fields: MAX_TEXT_FIELDS },
  }).single('file');
  return (request, response, next) =>
    parseUpload(request, response, (error) => {
      if (!error) next();
      else if (error.code === 'LIMIT_FILE_SIZE') next(new ApiError('request_too_large', { limitBytes }));
      else next(new ApiError('malformed_request', { reason: error.message }));
    });
}
