import { stitchArtwork } from '@embroidery/engine/jobs';
import { finish } from '@embroidery/engine/lib';
import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { hasMatchingStitches, openSavedStitches } from '@/features/projects/design';
import { createProject } from '@/features/projects/repository';
import { cornerArtwork } from '@/test/designs';
import { openEditorSession } from '../hooks/use-editor-session';
import { SessionContext } from '../stores/session-context';
import { Workbench } from './workbench';

const mockNavigation = { navigate: jest.fn(), goBack: jest.fn(), isFocused: () => true };
jest.mock('@/hooks/use-app-navigation', () => ({ useAppNavigation: () => mockNavigation }));
// Drawing has its own tests, and is slow without a GPU.
jest.mock('@/components/stitches/render-thumbnail', () => ({ renderThumbnail: async () => Uint8Array.of(1) }));
jest.mock('@/components/stitches/use-stitch-art', () => ({ useStitchArt: () => ({ hasFailed: false }) }));

async function open(artwork, sourceType = 'image') {
  const stitchedWith = { scalePct: 100, fabric: 'woven', droppedThreads: [] };
  const { id } = await createProject(
    { name: 'Corners', sourceType, design: { id: 'design', threads: artwork.threads, stitchedWith } },
    { artwork, pattern: finish(stitchArtwork(artwork, stitchedWith)), thumbnail: Uint8Array.of(1) },
  );
  const session = await openEditorSession(id);
  render(
    <OverlayProvider>
      <SessionContext value={session}>
        <Workbench />
      </SessionContext>
    </OverlayProvider>,
  );
  fireEvent(screen.getByTestId('hoop-room'), 'layout', { nativeEvent: { layout: { width: 390, height: 520 } } });
  return { id, settle: () => act(() => session.getState().settle()) };
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => mockNavigation.navigate.mockClear());

// The sheet looks for native views, which Jest has none of.
const { warn } = console;
jest.spyOn(console, 'warn').mockImplementation((message) => /scrollable/i.test(message) || warn(message));

test('Export waits for the stitches of a scale that is still being typed', async () => {
  const { id } = await open(cornerArtwork(40, 30));
  fireEvent.changeText(screen.getByLabelText('Scale (%)'), '150');
  press('Export');
  expect(mockNavigation.navigate).not.toHaveBeenCalled();
  await waitFor(() => expect(mockNavigation.navigate).toHaveBeenCalledWith('Export', { projectId: id }), {
    timeout: 30_000,
  });
  const { project } = await openSavedStitches(id);
  expect([project.placement.scalePct, hasMatchingStitches(project)]).toEqual([150, true]);
});

test('a design that was pushed outside can be centred at its size, and a screen reader is told where it is', async () => {
  const { settle } = await open(cornerArtwork(80, 30));
  fireEvent.changeText(screen.getByLabelText('X (mm)'), '−20,5');
  expect(screen.getByLabelText('Design, 80.4 × 30.4 mm, outside the stitchable area')).toBeTruthy();
  press('Centre it');
  expect(screen.getByLabelText('Design, 80.4 × 30.4 mm, inside the stitchable area')).toBeTruthy();
  await settle();
});

test('lettering that scaling makes too small for the fabric gets a warning', async () => {
  const { id, settle } = await open({ ...cornerArtwork(30, 8), source: 'lettering', capHeightMm: 8 }, 'text');
  expect(screen.queryByText(/5 mm/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Scale (%)'), '55');
  expect(screen.getByText(/5 mm/)).toBeTruthy();
  await settle();
  press(/Back to Prepare/);
  expect(mockNavigation.navigate).toHaveBeenCalledWith('Prepare', { projectId: id });
});
