import { reportNeeds, type Period } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UserEntity } from '../../account/user.entity';
import { ChartsService } from '../../charts/charts.service';
import { Clock } from '../../common/clock';
import { notFound } from '../../common/refusal';
import { reportContentOf, type ReportContent } from './report-content';

@Injectable()
export class ReportService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly charts: ChartsService,
  ) {}

  async contentOf(patientId: string, period: Period): Promise<ReportContent> {
    const [patient, facts] = await Promise.all([
      this.database.manager.findOneBy(UserEntity, { id: patientId }),
      this.charts.factsFor(patientId, reportNeeds(period)),
    ]);
    if (!patient) throw notFound();
    return reportContentOf(patient.displayName, period, facts, this.clock.now());
  }
}
