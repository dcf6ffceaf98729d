import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Param,
  Post,
} from '@nestjs/common';
import {idParamsSchema} from '../../core/validation/ids.js';
import {addPartnerSchema} from '../../core/validation/partners.js';
import {CurrentUser} from '../common/index.js';
import {PartnersService} from './partners.service.js';

@Controller('partners')
@Dependencies(PartnersService)
export class PartnersController {
  constructor(partners) {
    this.partners = partners;
  }

  @Get()
  @Bind(CurrentUser())
  listPartners(user) {
    return this.partners.listPartners(user.id);
  }

  @Post()
  @Bind(CurrentUser(), Body({schema: addPartnerSchema}))
  addPartner(user, {inviteCode}) {
    return this.partners.addPartner(user, inviteCode);
  }

  @Delete(':id')
  @Bind(CurrentUser(), Param({schema: idParamsSchema}))
  removePartner(user, {id}) {
    return this.partners.removePartner(user.id, id);
  }
}
