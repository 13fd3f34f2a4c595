import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { LIBRARY_PAGE_SIZE, libraryPage, onLibraryChange } from '@/lib/photos/device-library';

/** The library, page by page. It reloads when the library changes, as when more photos are shared. */
export function useLibraryPhotos() {
  const query = useInfiniteQuery({
    queryKey: ['device-library'],
    queryFn: ({ pageParam }) => libraryPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === LIBRARY_PAGE_SIZE ? offset + LIBRARY_PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    gcTime: 0,
    retry: false,
  });

  const { refetch } = query;
  useEffect(() => {
    const subscription = onLibraryChange(() => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  return query;
}
