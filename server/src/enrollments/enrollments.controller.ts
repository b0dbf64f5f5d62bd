import { Body, Controller, Delete, Get, Param, Patch, Post } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import { Returns, ReturnsNoContent } from '../common/route.decorators.ts';
import {
  type CreateEnrollmentRequest,
  createEnrollmentSchema,
  type Enrollment,
  type EnrollmentList,
  enrollmentListSchema,
  enrollmentSchema,
  type UpdateEnrollmentRequest,
  updateEnrollmentSchema,
} from './enrollments.schemas.ts';
import { EnrollmentsService } from './enrollments.service.ts';

@Controller('enrollments')
export class EnrollmentsController {
  constructor(private readonly enrollmentsService: EnrollmentsService) {}

  @Get()
  @Returns(enrollmentListSchema)
  listEnrollments(@CurrentUser() user: AuthUser): Promise<EnrollmentList> {
    return this.enrollmentsService.listEnrollments(user.id);
  }

  @Post()
  @Returns(enrollmentSchema)
  createEnrollment(
    @CurrentUser() user: AuthUser,
    @Body({ schema: createEnrollmentSchema }) body: CreateEnrollmentRequest,
  ): Promise<Enrollment> {
    return this.enrollmentsService.createEnrollment(user.id, body);
  }

  @Patch(':id')
  @Returns(enrollmentSchema)
  updateEnrollment(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: updateEnrollmentSchema }) body: UpdateEnrollmentRequest,
  ): Promise<Enrollment> {
    return this.enrollmentsService.updateEnrollment(user.id, id, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteEnrollment(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<void> {
    return this.enrollmentsService.deleteEnrollment(user.id, id);
  }
}
