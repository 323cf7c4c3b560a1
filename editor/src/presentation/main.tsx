import { useState, type ReactNode } from 'react';

import { mountEditor } from '@/session/mountEditor';
import { useEditorSession } from '@/session/sessionContext';

import { GraphicRenderer } from './graphics/GraphicRenderer';
import { RendererContext } from './graphics/rendererContext';
import { Presentation } from './model/Presentation';
import { PresentationContext } from './presentationContext';
import { PresentationEditor } from './PresentationEditor';
import { Preview } from './Preview';

function PresentationPage(): ReactNode {
  const { document, mode, getResourceUrl } = useEditorSession();
  const [presentation] = useState(() => new Presentation(document));
  const [renderer] = useState(() => new GraphicRenderer(presentation.design, getResourceUrl));
  return (
    <PresentationContext value={presentation}>
      <RendererContext value={renderer}>
        {mode === 'preview' ? <Preview /> : <PresentationEditor />}
      </RendererContext>
    </PresentationContext>
  );
}

mountEditor({ schemaVersion: 1, Editor: PresentationPage });
