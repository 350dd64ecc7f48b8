import { idSchema, instantSchema, MEMBER_ROLES, newNoteSchema } from '@daykeel/domain';
import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { CurrentUser, Roles, type Caller } from '../auth/caller';
import { IdParam } from '../common/params';
import { NotesService } from './notes.service';

const MAX_PAGE = 200;

class NewNoteDto extends createZodDto(newNoteSchema) {}
class NoteReadDto extends createZodDto(
  z.object({ readAt: instantSchema.optional() }).default({}),
) {}
class NoteFilterDto extends createZodDto(
  z.object({
    patientId: idSchema.optional(),
    cursor: idSchema.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE).default(MAX_PAGE),
  }),
) {}

@Controller('notes')
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Get()
  list(@CurrentUser() caller: Caller, @Query() filter: NoteFilterDto) {
    return this.notes.list(caller, filter);
  }

  @Post()
  @Roles(...MEMBER_ROLES)
  send(@CurrentUser() caller: Caller, @Body() note: NewNoteDto) {
    return this.notes.send(caller, note);
  }

  @Put(':id/read')
  @Roles('patient')
  markRead(@CurrentUser() caller: Caller, @IdParam() id: string, @Body() { readAt }: NoteReadDto) {
    return this.notes.markRead(caller, id, readAt);
  }
}
