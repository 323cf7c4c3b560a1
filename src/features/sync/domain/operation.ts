import { z } from 'zod';

export const QUEUE_FORMAT_VERSION = 1;

const refusalSchema = z.object({ code: z.string(), details: z.record(z.string(), z.unknown()) });

const commonFields = {
  id: z.string(),
  /** Sent with every attempt, so that a replay after a lost response changes nothing. */
  idempotencyKey: z.string(),
  /** For a new node, the id that the device has chosen for it. */
  nodeId: z.string(),
  name: z.string(),
  createdAt: z.string(),
  refusal: refusalSchema.nullable(),
};

const operationSchema = z.discriminatedUnion('type', [
  z.object({ ...commonFields, type: z.literal('createFolder'), parentId: z.string() }),
  z.object({ ...commonFields, type: z.literal('rename'), expectedName: z.string() }),
  z.object({
    ...commonFields,
    type: z.literal('upload'),
    parentId: z.string(),
    mimeType: z.string(),
    sizeBytes: z.number(),
    isReplacement: z.boolean(),
    /** Null for a new file, and for a replacement of a file that is still queued itself. */
    baseVersionId: z.string().nullable(),
  }),
]);

const storedQueueSchema = z.object({
  formatVersion: z.literal(QUEUE_FORMAT_VERSION),
  operations: z.array(operationSchema),
});

export type Refusal = z.infer<typeof refusalSchema>;
export type Operation = z.infer<typeof operationSchema>;
export type CreateFolderOperation = Extract<Operation, { type: 'createFolder' }>;
export type RenameOperation = Extract<Operation, { type: 'rename' }>;
export type UploadOperation = Extract<Operation, { type: 'upload' }>;

/** What the server made of an operation. After a conflict, the id or the name differs. */
export interface OperationResult {
  nodeId: string;
  name: string;
  versionId: string | null;
}

export function serializeQueue(operations: readonly Operation[]): string {
  return JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, operations });
}

/** Throws on an unknown format instead of starting empty, which would overwrite unsent work. */
export function parseQueue(text: string | null): Operation[] {
  return text === null ? [] : storedQueueSchema.parse(JSON.parse(text)).operations;
}

export function createsNode(operation: Operation): boolean {
  return operation.type === 'upload' ? !operation.isReplacement : operation.type === 'createFolder';
}
