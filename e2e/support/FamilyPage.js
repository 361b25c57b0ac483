const { expect } = require('@playwright/test');

const ORDERS = ['belonging', 'hierarchy', 'balance'];

/** The steps that the Family tab's tests and screenshot scenarios share. */
class FamilyPage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
  }

  async open(launchOptions) {
    await this.app.launch(launchOptions);
    await this.app.openTab('family');
  }

  getFigure(name) {
    return this.page.getByRole('button', { name: new RegExp(`^${name},`) }).first();
  }

  getField(key) {
    return this.page.getByRole('textbox', { name: this.app.t(key) });
  }

  selectOption(key) {
    return this.page.getByRole('radio', { name: this.app.t(key), exact: true }).click();
  }

  async closeSheet() {
    await this.app.getButton('common.close').click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** `ratings` are in the order belonging, hierarchy, balance. */
  async rateOrders(ratings) {
    const { t } = this.app;
    for (const [index, rating] of ratings.entries()) {
      const order = t(`family.orders.${ORDERS[index]}.name`);
      const name = t('family.ratingLabel', { order, rating, meaning: t(`family.ratings.${rating}`) });
      await this.page.getByRole('radio', { name, exact: true }).click();
    }
  }

  /** Presses the mouse on the centre of a figure, and returns that point. */
  async pressFigure(name) {
    await this.getFigure(name).hover();
    const { x, y, width, height } = await this.getFigure(name).boundingBox();
    await this.page.mouse.down();
    return { x: x + width / 2, y: y + height / 2 };
  }

  async dragFigure(name, deltaX, deltaY) {
    const { x, y } = await this.pressFigure(name);
    await this.page.mouse.move(x + deltaX, y + deltaY, { steps: 10 });
    await this.page.mouse.up();
  }
}

module.exports = { FamilyPage };
