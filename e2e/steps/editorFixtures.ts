import {randomUUID} from 'node:crypto';

import {test as baseTest} from '../harness/fixtures';
import {openEditor, retireItems} from './editor';

export const test = baseTest.extend({
  /** Each test starts on the editor's list, signed in as this account. */
  editor: [
    async ({page, signInAs}, use) => {
      const editor = await signInAs('editor@example.com');
      await openEditor(page);
      await use(editor);
    },
    {auto: true},
  ],

  /** A unique title. Items that are published under it are retired afterwards. */
  itemTitle: async ({editor}, use) => {
    const title = `Item ${randomUUID().slice(0, 8)}`;
    await use(title);
    await retireItems(editor, title);
  },
});
