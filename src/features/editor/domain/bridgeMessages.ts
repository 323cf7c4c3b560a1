/** The messages between the app and an editor page. The page imports only the types. */
import { z } from 'zod';

const editedTextSchema = z.object({
  id: z.object({ client: z.number(), clock: z.number() }),
  content: z.string(),
});

/** A paragraph that the user has typed into: the id of its Yjs text, and its plain content. */
export type EditedText = z.infer<typeof editedTextSchema>;

export const pageMessageSchema = z.discriminatedUnion('type', [
  // The page has rendered the document or an error, and now handles Back.
  z.object({ type: z.literal('ready') }),
  // The immediate answer to `back`, which shows that the page is responsive.
  z.object({ type: z.literal('backReceived') }),
  z.object({ type: z.literal('close') }),
  // The page needs a new edit session.
  z.object({ type: z.literal('reload') }),
  z.object({ type: z.literal('userActivity') }),
  // All unacknowledged edits as one base64 Yjs update, or null once the server has them.
  z.object({
    type: z.literal('unsentUpdate'),
    generationId: z.string(),
    update: z.string().nullable(),
    texts: z.array(editedTextSchema).optional(),
  }),
  // What the user typed into paragraphs that a co-editor removed, or '' once it was copied.
  z.object({ type: z.literal('discardedText'), text: z.string() }),
  z.object({ type: z.literal('pickImage'), generationId: z.string() }),
  // Android's WebView gives a page no access to the clipboard.
  z.object({ type: z.literal('readClipboard') }),
  z.object({ type: z.literal('writeClipboard'), text: z.string() }),
  z.object({ type: z.literal('openComments') }),
  z.object({ type: z.literal('openLink'), url: z.string().regex(/^(https?|mailto):/i) }),
  z.object({ type: z.literal('presenting'), isPresenting: z.boolean() }),
]);

export type PageMessage = z.infer<typeof pageMessageSchema>;

/** A scanned PNG or JPEG that the server stores beside the document. Sizes are in pixels. */
export interface InsertedImage {
  resourceId: string;
  width: number;
  height: number;
}

export type AppMessage =
  | { type: 'back' }
  | { type: 'imagePicked'; image: InsertedImage | null }
  | { type: 'clipboardRead'; text: string };
