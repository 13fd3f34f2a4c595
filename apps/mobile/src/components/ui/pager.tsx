import { useEffect, useRef, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

interface Props {
  label: string;
  pages: ReactElement[];
  index: number;
  onTurn: (index: number) => void;
}

/** Pages turned by a swipe or by `index`. */
export function Pager({ label, pages, index, onTurn }: Props) {
  const carousel = useRef<CarouselRef>(null);
  const [firstIndex] = useState(index);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated });
  }, [index, animated]);

  return (
    <GestureHandlerRootView aria-label={label} style={{ flex: 1 }}>
      <Carousel
        ref={carousel}
        data={pages}
        renderItem={({ item }) => item}
        defaultIndex={firstIndex}
        loop={false}
        onSnapToItem={onTurn}
        style={{ flex: 1 }}
      />
    </GestureHandlerRootView>
  );
}
