import type {
  Menu,
  MenuCalendar,
  MenuCopy,
  MenuCopyRequest,
  MenuPreview,
  MenuRequest,
  SavedMenu,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function getMenuCalendar(
  signal: AbortSignal,
): Promise<MenuCalendar> {
  return (await apiClient.get<MenuCalendar>('/chef/menus', { signal })).data;
}

export async function getMenu(
  date: string,
  signal?: AbortSignal,
): Promise<Menu> {
  return (await apiClient.get<Menu>(`/chef/menus/${date}`, { signal })).data;
}

export async function previewMenu(
  date: string,
  request: MenuRequest,
  signal: AbortSignal,
): Promise<MenuPreview> {
  return (
    await apiClient.post<MenuPreview>(`/chef/menus/${date}/preview`, request, {
      signal,
    })
  ).data;
}

export async function publishMenu(
  date: string,
  request: MenuRequest,
): Promise<SavedMenu> {
  return (await apiClient.put<SavedMenu>(`/chef/menus/${date}`, request)).data;
}

export async function copyMenus(request: MenuCopyRequest): Promise<MenuCopy> {
  return (await apiClient.post<MenuCopy>('/chef/menu-copies', request)).data;
}
