import { expect } from '@playwright/test';

import { getPositionNear, RAPID_CITY } from './samples';

// redux-persist serializes one changed field per timer tick before it writes a slice.
const PERSIST_TICK_COUNT = 10;

const matchPrefix = (text) => new RegExp(`^${text.replace(/[^\w\s]/g, '\\$&')}`);

/** One installation of the app, with the steps that a traveler takes in it. */
export class Device {
  /** `parameters` are URL parameters of the preview (dev/scenario.js) for every launch. */
  constructor({ page, network, parameters }) {
    this.page = page;
    this.network = network;
    this.parameters = parameters;
  }

  // Queries

  /** Ignores the screens behind the current one, which stay mounted. */
  getText(text) {
    const hiddenElements = '[aria-hidden="true"] *';
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(`:visible:not(${hiddenElements})`));
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  /** Matches a list row, the map's card and an alternative, whose labels go on with a distance. */
  getSummary({ title }) {
    return this.getButton(new RegExp(`${matchPrefix(title).source}, [\\d.]+ (mi|km),`));
  }

  getMap() {
    return this.getByRole('group', 'Map of stations');
  }

  getPin({ title }) {
    return this.getMap().getByRole('button', { name: matchPrefix(`${title},`) });
  }

  getClusters() {
    return this.getButton(/stations, zoom in$/);
  }

  getScore() {
    return this.getByRole('img', /^Score \d+ out of 100$/);
  }

  listLinkRequests() {
    return this.page.evaluate(() => window.preview.linkRequests);
  }

  waitForText(text) {
    return expect(this.getText(text)).toBeVisible();
  }

  // Launching

  async launch({ position = RAPID_CITY, ...parameters } = {}) {
    const query = new URLSearchParams({
      ...this.parameters,
      ...parameters,
      position: `${position.lat},${position.lon}`,
    });
    await this.page.goto(`${process.env.PREVIEW_URL}?${query}`);
  }

  async launchWithLocation(parameters) {
    await this.launch(parameters);
    await this.pressButton('Allow location');
    await expect(this.getMap()).toBeVisible();
  }

  async launchWithoutLocation(parameters) {
    await this.launch(parameters);
    await this.pressButton('Not now');
    await expect(this.getMap()).toBeVisible();
  }

  /** Launches with location, and waits for the first search's pins or clusters. */
  async launchOnResults(parameters) {
    await this.launchWithLocation(parameters);
    await expect(this.getMap().getByRole('button').first()).toBeVisible();
  }

  /** Launches next to `station`, which puts it at the top of the list. */
  async launchOnList(station, parameters) {
    await this.launchWithLocation({ position: getPositionNear(station), ...parameters });
    await this.openTab('List');
    await expect(this.getSummary(station)).toBeVisible();
  }

  async launchOnDetail(station, parameters) {
    await this.launchOnList(station, parameters);
    await this.openDetail(station);
  }

  /** Lets the store finish saving, then ends the app and starts it again. */
  async relaunch() {
    await this.page.evaluate(async (tickCount) => {
      for (let tick = 0; tick < tickCount; tick += 1)
        await new Promise((resolve) => setTimeout(resolve));
    }, PERSIST_TICK_COUNT);
    await this.page.reload();
    await expect(this.getMap()).toBeVisible();
  }

  /** Leaves the app and comes back. */
  async returnFromBackground() {
    await this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  // Navigation

  pressButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  async openDetail(station) {
    await this.getSummary(station).click();
    await expect(this.getByRole('heading', station.title)).toBeVisible();
  }

  async openMyReports() {
    await this.openTab('Settings');
    await this.pressButton(/^My reports/);
  }

  // Searching

  async typeTown(text) {
    await this.getByRole('textbox', 'Town name').fill(text);
  }

  async openPlaceSearch() {
    await this.pressButton(/^Search a town/);
  }

  /** Types `text` and chooses the suggestion named `placeName`, such as "Moab, UT". */
  async searchTown(placeName, text = placeName) {
    await this.openPlaceSearch();
    await this.typeTown(text);
    await this.pressButton(matchPrefix(placeName));
  }

  /** Drags from the center of the element, or from `start` as fractions of its size. */
  async drag(locator, { x = 0, y = 0, start = { x: 0.5, y: 0.5 } }) {
    await locator.scrollIntoViewIfNeeded();
    const box = await locator.boundingBox();
    const startX = box.x + box.width * start.x;
    const startY = box.y + box.height * start.y;
    await this.page.mouse.move(startX, startY);
    await this.page.mouse.down();
    await this.page.mouse.move(startX + x, startY + y, { steps: 2 });
    await this.page.mouse.up();
  }

  /** Starts near the lower left corner, which no control covers. */
  panMap() {
    return this.drag(this.getMap(), { x: 60, y: -60, start: { x: 0.1, y: 0.9 } });
  }

  // Reporting

  async openReportForm(typeLabel) {
    await this.pressButton('Report issue');
    await this.getByRole('radio', typeLabel).click();
  }

  typeNote(note) {
    return this.getByRole('textbox', 'Note').fill(note);
  }

  /** From the detail screen, files a report and waits until the form has closed. */
  async sendReport(typeLabel, note = '') {
    await this.openReportForm(typeLabel);
    await this.typeNote(note);
    await this.pressButton('Send report');
    await expect(this.getScore()).toBeVisible();
  }

  /** In My reports, withdraws the only report or confirmation. */
  async withdrawSubmission() {
    await this.pressButton('Withdraw');
    await this.pressButton('Yes, withdraw');
  }

  // Settings

  async chooseSetting(label, option) {
    await this.openTab('Settings');
    await this.pressButton(matchPrefix(label));
    await this.getByRole('radio', option).click();
    await expect(this.page.getByRole('radiogroup', { name: label })).toBeHidden();
  }
}
