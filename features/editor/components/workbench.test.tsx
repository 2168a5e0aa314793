import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { reopenElement } from '@/features/projects/drafts';
import { openAttachment, openProject } from '@/features/projects/repository';
import { cornerArtwork } from '@/test/designs';
import { saveElement } from '@/test/projects';
import { openEditorSession } from '../hooks/use-editor-session';
import { useGestureEnds } from '../hooks/use-gesture-ends';
import { SessionContext } from '../stores/session-context';
import { Workbench } from './workbench';

const mockNavigation = { navigate: jest.fn(), goBack: jest.fn(), isFocused: () => true };
jest.mock('@/hooks/use-app-navigation', () => ({ useAppNavigation: () => mockNavigation }));
// Drawing has its own tests, and is slow without a GPU.
jest.mock('@/features/projects/thumbnails', () => ({ refreshThumbnail: jest.fn() }));
jest.mock('@/components/stitches/use-stitch-art', () => ({ useStitchArt: () => ({ hasFailed: false }) }));

const PATIENT = { timeout: 30_000 };

async function open(artwork, second) {
  const { id } = await saveElement(artwork);
  if (second) await saveElement(second, { id: 'second', projectId: id });
  const session = await openEditorSession(id);
  await session.getState().settle();
  render(
    <OverlayProvider>
      <SessionContext value={session}>
        <Workbench />
      </SessionContext>
    </OverlayProvider>,
  );
  fireEvent(screen.getByTestId('hoop-room'), 'layout', { nativeEvent: { layout: { width: 390, height: 520 } } });
  const settle = () => act(() => session.getState().settle());
  await settle();
  return { id, settle, session };
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => new Promise((resolve) => setTimeout(resolve, 5)));
}

beforeEach(() => {
  mockNavigation.navigate.mockClear();
  useSewingDefaults.setState({ fabric: 'woven' });
});

// The sheet looks for native views, which Jest has none of.
const { warn } = console;
jest.spyOn(console, 'warn').mockImplementation((message) => /scrollable/i.test(message) || warn(message));

test('Export waits for the stitches of a scale that is still being typed', async () => {
  const { id } = await open(cornerArtwork(40, 30));
  fireEvent.changeText(screen.getByLabelText('Scale (%)'), '150');
  await press('Export');
  await waitFor(() => expect(mockNavigation.navigate).toHaveBeenCalledWith('Export', { projectId: id }), PATIENT);
  expect((await openAttachment(id, 'stitches', ({ holdings }) => holdings.first)).settings.scalePct).toBe(150);
});

test('a design that was pushed outside can be centred at its size, and a screen reader is told where it is', async () => {
  const { settle } = await open(cornerArtwork(80, 30));
  fireEvent.changeText(screen.getByLabelText('X (mm)'), '−20,5');
  expect(screen.getByLabelText('Design, 80.4 × 30.4 mm, outside the stitchable area')).toBeTruthy();
  await press('Centre it');
  expect(screen.getByLabelText('Design, 80.4 × 30.4 mm, inside the stitchable area')).toBeTruthy();
  await settle();
});

test('lettering that scaling makes too small for the fabric gets a warning', async () => {
  const { id, settle } = await open({ ...cornerArtwork(30, 8), source: 'lettering', capHeightMm: 8 });
  expect(screen.queryByText(/ 5 mm/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Scale (%)'), '55');
  await settle();
  expect(screen.getByText(/ 5 mm/)).toBeTruthy();
  await press(/Back to Prepare/);
  await waitFor(() => expect(mockNavigation.navigate).toHaveBeenCalledWith('Prepare', { projectId: id }));
});

test.each([
  ['Add', 'Start'],
  [/Back to Prepare/, 'Prepare'],
])('%s asks before it can replace a change that waits in Prepare', async (name, route) => {
  const { id, session } = await open({ ...cornerArtwork(30, 8), source: 'lettering', capHeightMm: 8 });
  await act(async () => session.getState().adopt(await reopenElement(id, 'first')));
  await press(name);
  expect(mockNavigation.navigate).not.toHaveBeenCalled();
  await press('Go on anyway');
  await waitFor(() => expect(mockNavigation.navigate).toHaveBeenCalledWith(route, expect.anything()));
});

test('the fields move one Element or the whole, and an angle past a full turn is that direction', async () => {
  const { id, settle } = await open(cornerArtwork(40, 30), cornerArtwork(12, 12));
  await press(/^2\. /, 'radio');
  fireEvent.changeText(screen.getByLabelText('Y (mm)'), '9');
  await press('Sew earlier');
  await press('All', 'radio');
  fireEvent.changeText(screen.getByLabelText('Angle (°)'), '450');
  await settle();
  expect((await openProject(id)).design.elements).toMatchObject([
    { id: 'second', pose: { xMm: -9, yMm: 0, angleDeg: 90 } },
    { id: 'first', pose: { xMm: 0, yMm: 0, angleDeg: 90 } },
  ]);
});

test('a fabric that was tried and undone is not the next design’s', async () => {
  const { settle } = await open(cornerArtwork(20, 20));
  await press('Towel', 'radio');
  await press('Undo');
  await press('Export');
  await settle();
  expect(useSewingDefaults.getState().fabric).toBe('woven');
});

test('tapping again reaches the Element underneath', async () => {
  const { session } = await open(cornerArtwork(40, 30), cornerArtwork(12, 12));
  const wrapper = ({ children }) => <SessionContext value={session}>{children}</SessionContext>;
  const { result } = renderHook(() => useGestureEnds({ tool: 'place' }), { wrapper });
  const selected = [1, 2, 3].map(() => {
    act(() => result.current.ends.onTap({ x: 0, y: 0 }, 1));
    return session.getState().selectedId;
  });
  expect(selected).toEqual(['second', 'first', 'second']);
});
