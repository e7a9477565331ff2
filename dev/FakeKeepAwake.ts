import type { KeepAwake } from '@/services/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  private readonly activeTags = new Set<string>();

  get isActive(): boolean {
    return this.activeTags.size > 0;
  }

  activate = (tag: string) => void this.activeTags.add(tag);

  deactivate = (tag: string) => void this.activeTags.delete(tag);
}
