import { assistantRequestSchema } from '@daykeel/domain';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { CurrentUser, Roles, type Caller } from '../auth/caller';
import { AssistantService } from './assistant.service';

class AssistantRequestDto extends createZodDto(assistantRequestSchema) {}

@Controller('assistant')
export class AssistantController {
  constructor(private readonly assistant: AssistantService) {}

  @Post()
  @Roles('patient')
  @HttpCode(200)
  answer(@CurrentUser() caller: Caller, @Body() request: AssistantRequestDto) {
    return this.assistant.answer(caller, request);
  }
}
