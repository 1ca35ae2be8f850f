import { Router } from 'express';

export function createStaffRouter() {
  return Router();
}
