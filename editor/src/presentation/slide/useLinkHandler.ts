import type { MouseEvent } from 'react';

import { useEditorSession } from '@/session/sessionContext';

import type { Slide } from '../model/snapshots';
import { usePresentation } from '../presentationContext';

/** Returns a function that follows the link under a click, and tells whether there was one. */
export function useLinkHandler(
  currentSlide: Slide | undefined,
  showSlide: (slideId: string) => void,
): (event: MouseEvent) => boolean {
  const { openLink } = useEditorSession();
  const { getSlides } = usePresentation();
  return (event) => {
    const link = (event.target as Element).closest('a[href], [data-address]');
    const address = link?.getAttribute('href') ?? link?.getAttribute('data-address');
    if (!address) return false;
    event.preventDefault();
    const slide = findLinkedSlide(getSlides(), currentSlide, address);
    if (slide) showSlide(slide.id);
    else openLink(address);
    return true;
  };
}

function findLinkedSlide(slides: Slide[], currentSlide: Slide | undefined, address: string) {
  const currentIndex = slides.findIndex(({ id }) => id === currentSlide?.id);
  switch (address) {
    case '#firstslide':
      return slides[0];
    case '#lastslide':
      return slides.at(-1);
    case '#nextslide':
      return slides[currentIndex + 1];
    case '#previousslide':
      return slides[currentIndex - 1];
    default:
      return slides.find(({ id }) => `#${id}` === address);
  }
}
