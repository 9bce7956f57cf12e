import type {
  Menu,
  MenuCalendar,
  MenuCopy,
  MenuCopyRequest,
  MenuPreview,
  MenuRequest,
  SavedMenu,
} from '@noonplate/contracts';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  copyMenus,
  getMenu,
  getMenuCalendar,
  previewMenu,
  publishMenu,
} from '@/services/menuService';

const MENUS_QUERY_KEY = ['menus'] as const;
/** Portions are taken by customers, and by the job that plans a published date. */
const MENU_POLL_INTERVAL_MS = 5000;

export function useMenuCalendar(): UseQueryResult<MenuCalendar> {
  return useQuery({
    queryKey: [...MENUS_QUERY_KEY, 'calendar'],
    queryFn: ({ signal }) => getMenuCalendar(signal),
    subscribed: useIsFocused(),
  });
}

export function useMenu(date: string): UseQueryResult<Menu> {
  return useQuery({
    queryKey: [...MENUS_QUERY_KEY, date],
    queryFn: ({ signal }) => getMenu(date, signal),
    refetchInterval: MENU_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

/** Keeps the previous result as placeholder data while a changed `request` loads. */
export function useMenuPreview(
  date: string,
  request: MenuRequest,
): UseQueryResult<MenuPreview> {
  return useQuery({
    queryKey: [...MENUS_QUERY_KEY, date, 'preview', request],
    queryFn: ({ signal }) => previewMenu(date, request, signal),
    placeholderData: previousPreview => previousPreview,
    // A cached preview can hold outdated order counts.
    gcTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useRefreshMenus(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: MENUS_QUERY_KEY });
}

/** The mutation's variable is the date to read. */
export function useLoadMenu(): UseMutationResult<Menu, Error, string> {
  return useMutation({ mutationFn: (date: string) => getMenu(date) });
}

export function usePublishMenu(
  date: string,
): UseMutationResult<SavedMenu, Error, MenuRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: MenuRequest) => publishMenu(date, request),
    onSuccess: menu =>
      queryClient.setQueryData([...MENUS_QUERY_KEY, date], menu),
    // A rejection means that the cached portions or dishes are outdated.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useCopyMenus(): UseMutationResult<
  MenuCopy,
  Error,
  MenuCopyRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: copyMenus,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
