import type { Account } from './Account';

/** The standard antivirus test file, in parts so that no scanner flags this source file. */
export const EICAR_TEST_FILE = Buffer.from(
  ['X5O!P%@AP[4\\PZX54(P^)7CC)7}$EICAR', 'STANDARD-ANTIVIRUS-TEST-FILE!$H+H*'].join('-'),
);

export async function createClassSpace(teacher: Account, name: string, students: Account[] = []) {
  const space = await teacher.request('POST', '/spaces', { name, type: 'class' });
  for (const { user } of students) {
    await teacher.request('PUT', `/spaces/${space.id}/members/${user.id}`, { role: 'editor' });
  }
  return space;
}
