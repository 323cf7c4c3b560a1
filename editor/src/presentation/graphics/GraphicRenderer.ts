import {
  buildPresentation,
  materializeSlideNodes,
  renderSlide,
  type PresentationData,
  type SlideData,
  type SlideHandle,
} from '@aiden0z/pptx-renderer';
import { memoize } from 'es-toolkit';

import { getFontStack } from '@/richText/textStyle';

import type { Appearance, Design, Frame, Graphic } from '../model/design';
import { loadImage } from './loadImage';
import {
  collectRelatedParts,
  createPackageFiles,
  MEDIA_DIRECTORY,
  SLIDE_PART,
} from './packageFiles';
import { buildBackdropXml, buildShapeXml } from './slideMarkup';

/** The slide on which a graphic is drawn. */
export interface Surface {
  layoutId: string;
  backdrop: Graphic;
}

export interface ShapeDrawing
  extends Partial<Appearance>, Pick<Frame, 'width' | 'height' | 'flipX' | 'flipY'> {
  graphic: Graphic;
}

export interface Rendering {
  element: HTMLElement;
  /** Resolves to false if the graphic has no visible output. */
  isDrawn: Promise<boolean>;
  dispose: () => void;
}

/** The only code that calls pptx-renderer. It draws one backdrop or one shape at a time. */
export class GraphicRenderer {
  private readonly media = new Map<string, Uint8Array>();
  private readonly mediaUrlCache = new Map<string, string>();

  constructor(
    private readonly design: Design,
    private readonly getResourceUrl: (resourceId: string) => string,
  ) {}

  /** Draws the background, and the shapes of the master and the layout. */
  renderBackdrop({ layoutId, backdrop }: Surface, background?: string): Rendering {
    const xml = buildBackdropXml(backdrop.xml, background);
    return this.renderModel(...this.buildModel(layoutId, { ...backdrop, xml }));
  }

  /** Draws a shape at the origin, without its rotation. */
  renderShape({ layoutId, backdrop }: Surface, drawing: ShapeDrawing): Rendering {
    const xml = buildShapeXml(backdrop.xml, drawing.graphic.xml, drawing);
    const [model, slide] = this.buildModel(layoutId, { ...drawing.graphic, xml });
    for (const node of slide.nodes) {
      node.position = { x: 0, y: 0 };
      node.size = { w: drawing.width, h: drawing.height };
      node.rotation = 0;
      node.flipH = drawing.flipX;
      node.flipV = drawing.flipY;
    }
    const size = { width: drawing.width, height: drawing.height };
    const rendering = this.renderModel({ ...model, ...size }, slide);
    Object.assign(rendering.element.style, { background: 'none', overflow: 'visible' });
    return rendering;
  }

  private buildModel(layoutId: string, graphic: Graphic): [PresentationData, SlideData] {
    const files = createPackageFiles({
      ...graphic.parts,
      [SLIDE_PART]: { ...graphic, kind: 'slide' },
    });
    const { layouts, masters, themes, layoutToMaster, masterToTheme } = this.loadLayout(layoutId);
    const model: PresentationData = {
      ...buildPresentation(files, { lazySlides: true }),
      width: this.design.width,
      height: this.design.height,
      layouts,
      masters,
      themes,
      layoutToMaster,
      masterToTheme,
      slideToLayout: new Map([[0, layoutId]]),
      media: this.media,
      mediaResolver: { resolve: this.resolveImage },
    };
    const [slide] = model.slides;
    if (!slide) throw new Error(`pptx-renderer built no slide for layoutId=${layoutId}`);
    materializeSlideNodes(model, slide);
    // In PowerPoint, `masterClrMapping` on a slide selects the colour map of its layout.
    if (slide.colorMapOverrideMode === 'master') slide.colorMapOverrideMode = undefined;
    return [model, slide];
  }

  private renderModel(model: PresentationData, slide: SlideData): Rendering {
    const failedNodeIds: string[] = [];
    const { element, ready, dispose }: SlideHandle = renderSlide(model, slide, {
      mediaUrlCache: this.mediaUrlCache,
      pdfjs: false,
      onNodeError: (nodeId) => failedNodeIds.push(nodeId),
    });
    addFallbackFonts(element);
    const hasOutput = () => element.querySelector('svg, img, canvas, table, span') !== null;
    const isDrawn = ready.then(() => failedNodeIds.length === 0 && hasOutput());
    return { element, isDrawn, dispose };
  }

  private readonly loadLayout = memoize((layoutId: string) =>
    buildPresentation(createPackageFiles(collectRelatedParts(this.design.parts, layoutId))),
  );

  private readonly resolveImage = memoize(async (target: string) => {
    const mediaPath = target.slice(1);
    const resourceId = mediaPath.slice(MEDIA_DIRECTORY.length, mediaPath.indexOf('.'));
    const data = await loadImage(this.getResourceUrl(resourceId), mediaPath);
    if (!data) {
      this.forgetImage(target);
      return undefined;
    }
    this.media.set(mediaPath, data);
    return { mediaPath, data };
  });

  /** The next rendering requests the image again. */
  private forgetImage(target: string): void {
    this.resolveImage.cache.delete(target);
  }
}

/** pptx-renderer names only the file's font, for which a phone would substitute a serif font. */
function addFallbackFonts(rendering: HTMLElement): void {
  for (const { style } of rendering.querySelectorAll<HTMLElement>('[style*="font-family"]')) {
    const [fontFamily = ''] = style.fontFamily.split(',');
    style.fontFamily = getFontStack(fontFamily);
  }
}
