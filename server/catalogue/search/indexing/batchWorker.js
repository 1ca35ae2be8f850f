import { Tinypool } from 'tinypool';
import { createBatchBuilder } from './createBatchBuilder.js';

export default createBatchBuilder(Tinypool.workerData);
