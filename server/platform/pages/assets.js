import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const { resolve } = createRequire(import.meta.url);

const FONT_MODULES = {
  'heading.ttf': '@expo-google-fonts/league-spartan/700Bold/LeagueSpartan_700Bold.ttf',
  'body.ttf': '@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf',
  'body-semibold.ttf': '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
};

/** Serves the stylesheets and fonts of server-rendered pages. */
export function createPageAssetRouter() {
  const router = Router();
  for (const [fileName, moduleName] of Object.entries(FONT_MODULES)) {
    router.get(`/fonts/${fileName}`, (request, response) =>
      response.sendFile(resolve(moduleName), { maxAge: '30d', dotfiles: 'allow' }),
    );
  }
  return router.use(express.static(fileURLToPath(new URL('public', import.meta.url)), { maxAge: '1h' }));
}
