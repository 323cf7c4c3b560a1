import { Extension, type Command, type Editor } from '@tiptap/core';
import { isChangeOrigin } from '@tiptap/extension-collaboration';
import type { Node } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';

import { isLocked } from '../schema/atoms';

export interface DeletionRequest {
  /** The kind of each locked node that the refused edit would have deleted. */
  kinds: string[];
  /** Carries out the deletion without asking again. */
  command: Command;
}

interface LockedNode {
  node: Node;
  position: number;
}

const IS_CONFIRMED_META = 'isDeletionConfirmed';
const COMMAND_META = 'deletionCommand';

const deleteSelection: Command = ({ commands }) => commands.deleteSelection();

/** Runs `command`. If it deletes locked content, it runs again once the user has confirmed. */
export function runDeletion(editor: Editor, command: Command): void {
  editor.chain().setMeta(COMMAND_META, command).command(command).run();
}

function findLockedNodes(document: Node, from: number, to: number): LockedNode[] {
  const lockedNodes: LockedNode[] = [];
  document.nodesBetween(from, to, (node, position) => {
    // A symbol is a single character to the user.
    if (isLocked(node) && node.attrs.kind !== 'symbol') lockedNodes.push({ node, position });
  });
  return lockedNodes;
}

function findDeletedLockedNodes(transaction: Transaction): LockedNode[] {
  const removed: LockedNode[] = [];
  const inserted: LockedNode[] = [];
  transaction.docs.forEach((before, index) => {
    const after = transaction.docs[index + 1] ?? transaction.doc;
    transaction.mapping.maps[index]?.forEach((oldFrom, oldTo, newFrom, newTo) => {
      removed.push(...findLockedNodes(before, oldFrom, oldTo));
      inserted.push(...findLockedNodes(after, newFrom, newTo));
    });
  });
  const movedSources = new Set(inserted.map(({ node }) => node.attrs.source));
  return removed.filter(({ node }) => !movedSources.has(node.attrs.source));
}

function isExempt(transaction: Transaction): boolean {
  // Cut content is on the clipboard, from where it can be pasted back with its source.
  const isCut = transaction.getMeta('uiEvent') === 'cut';
  return isCut || isChangeOrigin(transaction) || transaction.getMeta(IS_CONFIRMED_META) === true;
}

/** Refuses an edit that would delete locked content, and asks through `requestConfirmation`. */
export function createLockedContentGuard(
  requestConfirmation: (request: DeletionRequest) => void,
): Extension {
  return Extension.create({
    name: 'lockedContentGuard',
    addProseMirrorPlugins() {
      const { editor } = this;
      const filterTransaction = (transaction: Transaction): boolean => {
        const deletedNodes = isExempt(transaction) ? [] : findDeletedLockedNodes(transaction);
        const [firstNode] = deletedNodes;
        if (!firstNode) return true;
        const command: Command = transaction.getMeta(COMMAND_META) ?? deleteSelection;
        queueMicrotask(() => {
          // A selection follows the node while co-editors keep typing; a position would not.
          if (editor.state.selection.empty && command === deleteSelection) {
            editor.commands.setNodeSelection(firstNode.position);
          }
          requestConfirmation({
            kinds: deletedNodes.map(({ node }) => node.attrs.kind),
            command: ({ chain }) => chain().setMeta(IS_CONFIRMED_META, true).command(command).run(),
          });
        });
        return false;
      };
      return [new Plugin({ filterTransaction })];
    },
  });
}
