import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { BUNDLED_DRUGS } from './bundled-drugs';
import { latestRelease, latestReleaseId } from './drug-releases';
import { indexDrugs, type Drug, type DrugSearch } from './drug-search';

@Injectable()
export class DrugsService {
  private index?: { releaseId: number | null; search: Promise<DrugSearch> };

  constructor(private readonly database: DataSource) {}

  async suggest(query: string): Promise<Drug[]> {
    const releaseId = await latestReleaseId(this.database);
    if (this.index?.releaseId !== releaseId) this.index = { releaseId, search: this.buildIndex() };
    try {
      const search = await this.index.search;
      return search(query);
    } catch (error) {
      this.index = undefined;
      throw error;
    }
  }

  /** A loaded release decides which products exist. The bundled ones keep their plainer names. */
  private async buildIndex(): Promise<DrugSearch> {
    const released = await latestRelease(this.database);
    if (!released) return indexDrugs(BUNDLED_DRUGS);
    const plainNames = new Map(BUNDLED_DRUGS.map(({ rxcui, name }) => [rxcui, name]));
    return indexDrugs(
      released.map(drug => ({ ...drug, name: plainNames.get(drug.rxcui) ?? drug.name })),
    );
  }
}
