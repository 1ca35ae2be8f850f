import { hash, randomBytes } from 'node:crypto';
import argon2 from '@node-rs/argon2';

export function hashPassword(password) {
  return argon2.hash(password);
}

/** With an absent `passwordHash` it still computes one hash, so that timing does not reveal unknown accounts. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return hash('sha256', token);
}
