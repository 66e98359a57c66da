export function hapticSaved(): void {}

export function hapticChanged(): void {}
