import { hash, randomBytes } from 'node:crypto';
import argon2 from '@node-rs/argon2';
import { createWorkQueue } from '../../platform/runtime/createWorkQueue.js';

// Argon2 shares libuv's four threads with images, files and DNS.
export const runPasswordTask = createWorkQueue({
  work: 'sign-ins',
  concurrency: 2,
  maxTaskCount: 500,
  maxClientTaskCount: 200,
});

export function hashPassword(password) {
  return runPasswordTask(() => argon2.hash(password));
}

/**
 * Call it inside `runPasswordTask`. With an absent `passwordHash` it still computes one hash, so that timing
 * does not reveal unknown accounts.
 */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await argon2.hash(password);
  return false;
}

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return hash('sha256', token);
}
