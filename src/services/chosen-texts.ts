import pLimit from 'p-limit';
import type { PackKind, Packs } from '../media';
import { readMushafPack, readTranslationPack, type MushafPack } from '../media/pack-file';
import { Emitter } from '../platform/emitter';
import type { FileName, Platform } from '../platform/types';
import { MADINAH, type Mushaf, type Translation } from '../quran';
import type { Library, Settings } from '../storage';

export interface Texts {
  /** The bundled one, while the chosen one is not on this device. */
  mushaf: Mushaf;
  /** The print does not count al-Fatiha's basmala, so the user has a choice. */
  canCountBasmala: boolean;
  /** The file of the mushaf's own font, if it has one. */
  font: Uint8Array | null;
  translation: Translation | null;
}

interface Opened<Content> {
  file: FileName | null;
  content: Content | null;
}

const NOTHING = { file: null, content: null };

const mushafIn = (pack: MushafPack | null, { countBasmala }: Settings): Mushaf =>
  pack?.[countBasmala ? 'basmalaCounted' : 'asPrinted'] ?? MADINAH;

/** The mushaf and the translation of the current profile, kept in step with its settings and with the packs. */
export class ChosenTexts {
  current: Texts = { mushaf: MADINAH, canCountBasmala: false, font: null, translation: null };
  private mushafPack: Opened<MushafPack> = NOTHING;
  private otherMushafPack: Opened<MushafPack> = NOTHING;
  private translationPack: Opened<Translation> = NOTHING;
  private readonly serially = pLimit(1);
  private readonly changes = new Emitter();
  readonly subscribe = this.changes.subscribe;

  private constructor(
    private readonly library: Pick<Library, 'settings' | 'subscribe'>,
    private readonly packs: Packs,
    private readonly loadFont: Platform['loadFont'],
  ) {}

  static async open(
    library: Pick<Library, 'settings' | 'subscribe'>,
    packs: Packs,
    loadFont: Platform['loadFont'],
  ): Promise<ChosenTexts> {
    const texts = new ChosenTexts(library, packs, loadFont);
    const follow = () => texts.serially(() => texts.update());
    for (const { subscribe } of [library, packs]) subscribe(() => void follow());
    await follow();
    return texts;
  }

  /** Their files, whose names change with their content. */
  get installedMushafs(): FileName[] {
    return this.packs.all.flatMap(({ id }) => this.packs.installedFile(id, 'mushaf') ?? []).sort();
  }

  /** Any profile's, for its pages and lines. Its font is not loaded. */
  async mushafOf(settings: Settings): Promise<Mushaf> {
    const isCurrent = this.packs.installedFile(settings.mushaf, 'mushaf') === this.mushafPack.file;
    if (isCurrent) return mushafIn(this.mushafPack.content, settings);
    this.otherMushafPack = await this.open(settings.mushaf, 'mushaf', this.otherMushafPack, readMushafPack);
    return mushafIn(this.otherMushafPack.content, settings);
  }

  private async update(): Promise<void> {
    const { settings } = this.library;
    [this.mushafPack, this.translationPack] = await Promise.all([
      this.open(settings.mushaf, 'mushaf', this.mushafPack, async (bytes) => {
        const pack = readMushafPack(bytes);
        // The text is shown only once its font is there: another font would draw its signs wrongly.
        if (pack.font) await this.loadFont(pack.font.family, pack.font.bytes);
        return pack;
      }),
      this.open(settings.translation, 'translation', this.translationPack, readTranslationPack),
    ]);
    const pack = this.mushafPack.content;
    const mushaf = mushafIn(pack, settings);
    const translation = this.translationPack.content;
    if (mushaf === this.current.mushaf && translation === this.current.translation) return;
    this.current = {
      mushaf,
      canCountBasmala: pack?.asPrinted !== pack?.basmalaCounted,
      font: pack?.font?.bytes ?? null,
      translation,
    };
    this.changes.emit();
  }

  /** A pack that cannot be opened must not stop the app. If it has changed on disk it goes, to be fetched again. */
  private async open<Content>(
    id: string,
    kind: PackKind,
    before: Opened<Content>,
    read: (bytes: Uint8Array) => Content | Promise<Content>,
  ): Promise<Opened<Content>> {
    const file = this.packs.installedFile(id, kind);
    if (!file) return NOTHING;
    if (file === before.file) return before;
    try {
      return { file, content: await read(await this.packs.read(file)) };
    } catch {
      await this.packs.removeIfDamaged(id).catch(() => false);
      return NOTHING;
    }
  }
}
