import { expect, test as appTest } from './fixtures';
import { getDeckRow } from './myDecks';

/** Slide numbers in the development server's Medium deck. */
export const SLIDES = { bullets: 2, photo: 3, statistic: 6 };

const DRAG_STEP_PIXELS = 4;

class EditorDriver {
  constructor(app) {
    this.app = app;
    this.page = app.page;
  }

  getInput(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Returns the button over a text of the large slide. Its name ends with that text. */
  getText(fieldName) {
    return this.app.getButton(new RegExp(`^(Edit ${fieldName}: |Add ${fieldName}$)`));
  }

  getThumbnail(slideNumber) {
    return this.app.getRadio(new RegExp(`^Slide ${slideNumber}(,|$)`));
  }

  getPhoto() {
    return this.page.getByAltText('People talking around a table').first();
  }

  async expectText(fieldName, text) {
    await expect(this.getText(fieldName)).toHaveAccessibleName(`Edit ${fieldName}: ${text}`);
  }

  async expectPoints(points) {
    await expect(this.getText('point \\d')).toHaveCount(points.length);
    for (const [index, point] of points.entries()) {
      await this.expectText(`point ${index + 1}`, point);
    }
  }

  async expectPosition(slideNumber, slideCount = 10) {
    await expect(this.app.getVisibleText(`Slide ${slideNumber} of ${slideCount}`)).toBeVisible();
  }

  /** Goes slide by slide, because the strip mounts only the thumbnails near the screen. */
  async selectSlide(slideNumber) {
    const caption = await this.app.getVisibleText(/^Slide \d+ of/).textContent();
    let currentNumber = Number(caption.split(' ')[1]);
    while (currentNumber !== slideNumber) {
      currentNumber += Math.sign(slideNumber - currentNumber);
      await this.getThumbnail(currentNumber).click();
      await this.app.waitForDoubleTapTimeout();
    }
  }

  async replaceText(inputName, text) {
    await this.getText(inputName.toLowerCase()).click();
    await this.getInput(inputName).fill(text);
    await this.app.getButton('Done').click();
  }

  /** Opens a tool's sheet, clicks each of `controls`, and waits until the sheet has closed. */
  async completeSheet(toolName, ...controls) {
    await this.app.getButton(toolName).click();
    for (const control of controls) await control.click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async pickFile(file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.app.getButton('Photo').click();
    await this.app.getButton('Choose from gallery').click();
    await (await fileChooser).setFiles(file);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async addPhoto(file) {
    await this.pickFile(file);
    await this.app.getButton('Use photo').click();
    await expect(this.app.getButton(/^Replace photo/)).toBeVisible();
    await this.app.waitForDoubleTapTimeout();
  }

  /** Presses the mouse button on the centre of `locator`, and returns that position. */
  async pressElement(locator) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.down();
    return { x: x + width / 2, y: y + height / 2 };
  }

  moveMouse({ x, y }, distanceX) {
    const steps = Math.max(1, Math.abs(distanceX) / DRAG_STEP_PIXELS);
    return this.page.mouse.move(x + distanceX, y, { steps });
  }

  async dragElement(locator, distanceX) {
    await this.moveMouse(await this.pressElement(locator), distanceX);
    await this.page.mouse.up();
  }

  /** Holds the thumbnail until it is enlarged, moves it, and leaves the mouse button pressed. */
  async startThumbnailDrag(slideNumber, distanceX) {
    const thumbnail = this.getThumbnail(slideNumber);
    let position;
    // A strip that is still scrolling to the selected slide cancels the long press.
    await expect(async () => {
      await this.page.mouse.up();
      position = await this.pressElement(thumbnail);
      await expect(thumbnail.locator('..')).toHaveCSS('transform', /^matrix\(1\.06/, {
        timeout: 5000,
      });
    }).toPass();
    await this.moveMouse(position, distanceX);
  }

  async dragThumbnail(slideNumber, distanceX) {
    await this.startThumbnailDrag(slideNumber, distanceX);
    await this.page.mouse.up();
  }

  async openDeck(title = 'Quarterly sales review') {
    await this.app.openTab('My Decks');
    await getDeckRow(this.page, title).click();
    await expect(this.app.getButton('Export')).toBeVisible();
  }

  async restartAndOpenDeck() {
    await expect(this.app.getVisibleText('Saved')).toBeVisible();
    await this.app.launchApp();
    await this.openDeck();
  }
}

export const test = appTest.extend({
  deckOptions: [{}, { option: true }],

  /** The editor on a deck generated with `deckOptions`. */
  async editor({ app, deckOptions }, provideFixture) {
    await app.generateDeck(deckOptions);
    await provideFixture(new EditorDriver(app));
  },
});

export { expect };
