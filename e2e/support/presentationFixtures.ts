import type { Account } from './Account';
import type { EditorOptions } from './EditorPage';
import { test as baseTest } from './fixtures';
import { PresentationEditor, uploadSampleDeck, type SavedSlide } from './PresentationEditor';

interface OpenDeck {
  owner: Account;
  nodeId: string;
  editor: PresentationEditor;
  /** Shares the file with a classmate and opens it on that person's device. */
  invitePerson: (permission: 'view' | 'edit', name?: string) => Promise<PresentationEditor>;
  downloadSlides: () => Promise<SavedSlide[]>;
}

type DeckOpener = (content: 'new' | 'sample', options?: EditorOptions) => Promise<OpenDeck>;

export const test = baseTest.extend<{ openDeck: DeckOpener }>({
  openDeck: ({ createAccount, openEditor, language }, provide) =>
    provide(async (content, options) => {
      const owner = await createAccount('teacher');
      // A new file's layouts are named in the account's language.
      await owner.request('PATCH', '/me', { language });
      const { id: nodeId } = await (content === 'new'
        ? owner.createDocument('presentation', 'Referat')
        : uploadSampleDeck(owner));
      const editor = new PresentationEditor(await openEditor(owner, nodeId, options), language);
      const invitePerson: OpenDeck['invitePerson'] = async (permission, name) => {
        const student = await createAccount('student', name);
        await owner.shareNode(nodeId, student, permission);
        return new PresentationEditor(await openEditor(student, nodeId), language);
      };
      const downloadSlides = () => editor.downloadSlides(owner, nodeId);
      return { owner, nodeId, editor, invitePerson, downloadSlides };
    }),
});

export { expect } from './fixtures';
