import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createSampleMapRecords } from '../../../dev/samples/maps';
import { enterText, pressControl, t } from '../../support/renderApp';
import { openFamilyTab } from './support';

const openMapMenu = (title) => pressControl(t('family.maps.open', { title }));

async function enterNewFigure(name) {
  await pressControl(t('family.figure.add'));
  await enterText(t('family.figure.name'), name);
}

describe('maps', () => {
  test('the first visit says that the method has no scientific backing', async () => {
    await openFamilyTab({ maps: [] });
    expect(await screen.findByText(/no scientific backing as a treatment/)).toBeOnTheScreen();
  });

  test('without premium, starting a map opens the paywall and creates nothing', async () => {
    const { readRecords } = await openFamilyTab({ maps: [], isPremium: false });
    await pressControl(t('family.intro.start'));
    expect(await screen.findByRole('button', { name: t('common.close') })).toBeOnTheScreen();
    expect(readRecords('map')).toEqual([]);
  });

  test('without premium, saved figures stay visible', async () => {
    await openFamilyTab({ isPremium: false });
    expect(await screen.findByText('Lucía')).toBeOnTheScreen();
  });

  test('figures that arrive before their map are kept and not shown', async () => {
    const { readRecords } = await openFamilyTab({ maps: createSampleMapRecords().slice(1) });
    await pressControl(t('family.intro.start'));
    await screen.findByText(t('family.maps.selfName'));
    expect(screen.queryByText('Lucía')).toBeNull();
    expect(readRecords('figure')).toHaveLength(10);
  });

  test('a new map opens, and the menu switches back', async () => {
    await openFamilyTab();
    await openMapMenu('My family');
    await pressControl(t('family.maps.create'));
    await enterText(t('family.maps.titleLabel'), ' In-laws ');
    await pressControl(t('common.save'));
    await openMapMenu('In-laws');
    expect(screen.queryByText('Lucía', { includeHiddenElements: true })).toBeNull();
    await pressControl('My family', 'radio');
    expect(await screen.findByText('Lucía')).toBeOnTheScreen();
  });

  test('renames a map', async () => {
    const { readRecords } = await openFamilyTab();
    await openMapMenu('My family');
    await pressControl(t('family.maps.rename'));
    await enterText(t('family.maps.titleLabel'), 'Mum’s side');
    await pressControl(t('common.save'));
    expect(readRecords('map')).toMatchObject([{ title: 'Mum’s side' }]);
  });

  test('deleting a map leaves no text of its figures or drafts in storage', async () => {
    const { services } = await openFamilyTab({ snapshotCount: 2 });
    await enterNewFigure('Unsaved aunt');
    await pressControl(t('common.close'));
    await openMapMenu('My family');
    await pressControl(t('family.maps.delete'));
    await pressControl(t('common.delete'));
    await screen.findByRole('button', { name: t('family.intro.start') });
    await act(async () => services.appState.setState('background'));
    expect([...services.storage.entries.values()].join()).not.toMatch(/Lucía|Unsaved aunt/);
  });
});

describe('figures', () => {
  test.each([
    ['a blank name', '  ', 'nameRequired'],
    ['a name of 41 characters', 'a'.repeat(41), 'tooLong'],
  ])('refuses %s', async (_description, name, errorCode) => {
    const { readRecords } = await openFamilyTab({ figureCount: 0 });
    await enterNewFigure(name);
    await pressControl(t('common.save'));
    expect(screen.getAllByText(t(`family.figure.errors.${errorCode}`))).not.toEqual([]);
    expect(readRecords('figure')).toEqual([]);
  });

  test('an error is gone when the sheet opens again', async () => {
    await openFamilyTab();
    await enterNewFigure(' ');
    await pressControl(t('common.save'));
    await pressControl(t('common.close'));
    await pressControl(/^Lucía,/);
    await screen.findByDisplayValue('Lucía');
    expect(screen.queryAllByText(t('family.figure.errors.nameRequired'))).toEqual([]);
  });

  test('a double tap on Save adds one figure', async () => {
    const { readRecords } = await openFamilyTab({ figureCount: 0 });
    await enterNewFigure(' Ada  Nowak ');
    const saveButton = screen.getByRole('button', { name: t('common.save') });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(readRecords('figure')).toMatchObject([{ name: 'Ada Nowak' }]);
  });

  test('a failed save says so and keeps the form', async () => {
    const { services } = await openFamilyTab();
    await enterNewFigure('Ada');
    services.storage.failWrites(new Error('Storage is full'));
    await pressControl(t('common.save'));
    // The sheet's mock makes the modal dialog a sibling of the toast, which queries then treat as hidden.
    expect(screen.getByText(t('common.saveFailed'), { includeHiddenElements: true })).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(t('common.saveFailed'));
    expect(screen.getByDisplayValue('Ada')).toBeOnTheScreen();
  });

  test('typed text survives closing the sheet', async () => {
    await openFamilyTab();
    await enterNewFigure('Ada');
    await pressControl(t('common.close'));
    await pressControl(t('family.figure.add'));
    expect(screen.getByDisplayValue('Ada')).toBeOnTheScreen();
  });

  test('a 61st figure is stopped with a message', async () => {
    await openFamilyTab({ figureCount: 60 });
    await pressControl(t('family.figure.add'));
    expect(screen.getByText(t('family.limits.figures', { limit: 60 }))).toBeOnTheScreen();
    expect(screen.queryByLabelText(t('family.figure.name'))).toBeNull();
  });

  test('the sheet changes the generation without dragging', async () => {
    await openFamilyTab();
    await pressControl(/^Lucía,/);
    await pressControl(t('family.generations.3'), 'radio');
    await pressControl(t('common.save'));
    expect(await screen.findByRole('button', { name: 'Lucía, Grandparents, Sister' })).toBeOnTheScreen();
  });

  test('the sheet moves a figure left without dragging', async () => {
    await openFamilyTab();
    await pressControl(/^Lucía,/);
    await pressControl(t('family.figure.moveLeft'));
    expect(await screen.findByText(t('family.figure.position', { position: 1, total: 2 }))).toBeOnTheScreen();
  });

  test('Undo brings a deleted figure back with its note', async () => {
    const { readRecords } = await openFamilyTab();
    await pressControl(/^Pablo,/);
    await pressControl(t('family.figure.delete'));
    expect(readRecords('figure')).toHaveLength(8);
    await pressControl(t('common.undo'));
    expect(readRecords('figure')).toContainEqual(
      expect.objectContaining({ name: 'Pablo', note: 'Nobody says why he left.' }),
    );
  });
});
