import {
  DateParams,
  Menu,
  MenuCalendar,
  MenuCopy,
  MenuCopyRequest,
  MenuPreview,
  MenuRequest,
  SavedMenu,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CHEF } from '../http/access';
import type { App } from '../http/types';
import { copyMenus } from '../modules/kitchen/menus/copyMenus';
import { getMenu, getMenuCalendar } from '../modules/kitchen/menus/menuReads';
import { previewMenu } from '../modules/kitchen/menus/previewMenu';
import { publishMenu } from '../modules/kitchen/menus/publishMenu';

export function registerMenuRoutes(app: App, context: AppContext): void {
  app.get(
    '/chef/menus',
    { config: CHEF, schema: { response: { 200: MenuCalendar } } },
    ({ actor }) => getMenuCalendar(context, actor),
  );

  app.get(
    '/chef/menus/:date',
    { config: CHEF, schema: { params: DateParams, response: { 200: Menu } } },
    ({ actor, params }) => getMenu(context, actor, params.date),
  );

  app.put(
    '/chef/menus/:date',
    {
      config: CHEF,
      schema: {
        params: DateParams,
        body: MenuRequest,
        response: { 200: SavedMenu },
      },
    },
    ({ actor, params, body }) => publishMenu(context, actor, params.date, body),
  );

  app.post(
    '/chef/menus/:date/preview',
    {
      config: CHEF,
      schema: {
        params: DateParams,
        body: MenuRequest,
        response: { 200: MenuPreview },
      },
    },
    ({ actor, params, body }) => previewMenu(context, actor, params.date, body),
  );

  app.post(
    '/chef/menu-copies',
    {
      config: CHEF,
      schema: { body: MenuCopyRequest, response: { 200: MenuCopy } },
    },
    ({ actor, body }) => copyMenus(context, actor, body),
  );
}
