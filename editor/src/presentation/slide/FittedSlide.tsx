import { useEffect, useRef, useState, type ReactNode } from 'react';

import { usePresentation } from '../presentationContext';
import { useElementSize } from '../useElementSize';
import styles from './slide.module.css';

interface FittedSlideProps {
  /** Content of the slide's natural size. It is rendered only while it is on screen. */
  children: ReactNode;
}

/** Scales a slide to the width of its container. */
export function FittedSlide({ children }: FittedSlideProps): ReactNode {
  const { width, height } = usePresentation().design;
  const containerRef = useRef<HTMLDivElement>(null);
  const scale = useElementSize(containerRef).width / width;
  const [isOnScreen, setIsOnScreen] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => {
      setIsOnScreen(entries.at(-1)?.isIntersecting ?? false);
    });
    if (containerRef.current) observer.observe(containerRef.current);
    return () => observer.disconnect();
  }, []);

  return (
    <div ref={containerRef} className={styles.fitted} style={{ aspectRatio: width / height }}>
      <div style={{ width, height, scale: String(scale) }}>{isOnScreen && children}</div>
    </div>
  );
}
