import express from 'express';
import supertest from 'supertest';
import { createHttpServer } from '../../../server/createHttpServer.js';

test('Express does not change the prototype of a request or a response', async () => {
  const prototypePairs = [];
  const recordPrototypes = (request, response) =>
    prototypePairs.push([request, response].map(Object.getPrototypeOf));
  const app = express().get('/', (request, response) => {
    recordPrototypes(request, response);
    response.json(request.query);
  });
  const httpServer = createHttpServer(app).prependListener('request', recordPrototypes);

  await supertest(httpServer).get('/?q=fryer').expect(200, { q: 'fryer' });

  const [initialPrototypes, routePrototypes] = prototypePairs;
  expect(routePrototypes[0]).toBe(initialPrototypes[0]);
  expect(routePrototypes[1]).toBe(initialPrototypes[1]);
});
