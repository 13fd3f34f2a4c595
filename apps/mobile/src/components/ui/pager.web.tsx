import { useLayoutEffect, useRef, type UIEvent } from 'react';
import type * as Phone from './pager';

/** A browser snaps pages by itself, which spares it a megabyte of gesture libraries. */
export const Pager: typeof Phone.Pager = function Pager({ label, pages, index, onTurn }) {
  const track = useRef<HTMLDivElement>(null);
  const pageInView = ({ scrollLeft, clientWidth }: HTMLElement) => Math.round(scrollLeft / clientWidth);

  useLayoutEffect(() => {
    const element = track.current;
    if (element && pageInView(element) !== index) element.scrollLeft = index * element.clientWidth;
  }, [index]);

  return (
    <div
      ref={track}
      role="group"
      aria-label={label}
      tabIndex={0}
      onScroll={(event: UIEvent<HTMLElement>) => onTurn(pageInView(event.currentTarget))}
      className="flex min-h-0 flex-1 snap-x snap-mandatory overflow-x-auto [scrollbar-width:none]"
    >
      {pages.map((page) => (
        <div key={page.key} className="flex w-full shrink-0 snap-center">
          {page}
        </div>
      ))}
    </div>
  );
};
