import compression from 'compression';
import express, { Router } from 'express';
import { paths } from '../../paths';

/** A built single-page site. Any address that is not a file gets its index, which routes in the browser. */
function site(folder: string) {
  return Router()
    .use(compression(), express.static(folder))
    .get('/{*page}', (request, response, next) => {
      if (!request.headers.accept?.includes('text/html')) return next();
      response.sendFile('index.html', { root: folder });
    });
}

/** The web app and the console. */
export const pages = () =>
  Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', site(paths.webApp))
    .use('/console', site(paths.console));
