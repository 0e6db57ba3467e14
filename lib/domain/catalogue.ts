import type { Ledger } from './ledger';
import type { Card, Deal } from './records';
import { viewShows, type PlacedCard, type ShowView } from './show-view';
import { searchable } from './words';

/** A card in the list of every card logged. Its search text is worked out when first needed, then kept. */
export class Listing implements PlacedCard {
  private foldedName?: string;
  private foldedText?: string;

  constructor(
    readonly card: Card,
    readonly deal: Deal,
    readonly show: PlacedCard['show'],
    readonly vendorKey: string,
  ) {}

  get name(): string {
    return (this.foldedName ??= searchable(this.card.name));
  }

  get text(): string {
    const { gradingCompany = '', grade = '', notes = '' } = this.card;
    return (this.foldedText ??= `${this.name}\n${searchable(`${this.deal.vendor}\n${gradingCompany}${grade}\n${notes}`)}`);
  }
}

const listed = new WeakMap<ShowView, Listing[]>();

/** A show's cards, newest first. Kept until the show changes, so a save leaves other shows' listings alone. */
export function listingsOf(view: ShowView): Listing[] {
  let listings = listed.get(view);
  if (!listings) {
    listings = view.deals
      .flatMap(({ deal, cards, vendorKey }) => cards.map((card) => new Listing(card, deal, view.show, vendorKey)))
      .reverse();
    listed.set(view, listings);
  }
  return listings;
}

/** Works out one show's search text per step, so that idle time can do it ahead of the first keystroke. */
export function* prepareSearch(ledger: Ledger): Generator<string[]> {
  for (const view of viewShows(ledger)) yield listingsOf(view).map((listing) => listing.text);
}
