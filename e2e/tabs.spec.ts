import {expect, test} from './harness/fixtures';

test.use({viewport: {width: 320, height: 568}});

for (const {tabName, topRole, topName} of [
  {tabName: 'Home', topRole: 'heading', topName: 'No attempts yet'},
  {tabName: 'Practice', topRole: 'button', topName: /IELTS level check/},
]) {
  test(`pressing the selected ${tabName} tab scrolls to the top`, async ({page, signInLearner}) => {
    await signInLearner();
    const tab = page.getByRole('tab', {name: tabName});
    const topElement = page.getByRole(topRole, {name: topName});
    await tab.click();
    await topElement.hover();
    await page.mouse.wheel(0, 1000);
    await expect(topElement).not.toBeInViewport();

    await tab.click();

    await expect(topElement).toBeInViewport();
  });
}
