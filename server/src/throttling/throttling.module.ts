import { Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import pluralize from 'pluralize';
import { ThrottleCountersService } from './throttle-counters.service';
import { ACCOUNT_LIMITS, ADDRESS_LIMIT } from './throttle-limits';

@Module({ providers: [ThrottleCountersService], exports: [ThrottleCountersService] })
class ThrottleCountersModule {}

@Module({
  imports: [
    ThrottleCountersModule,
    ThrottlerModule.forRootAsync({
      imports: [ThrottleCountersModule],
      inject: [ThrottleCountersService],
      useFactory: (storage: ThrottleCountersService) => ({
        storage,
        // `ThrottleAccount` overrides the default throttler with the limit of its action.
        throttlers: [
          { name: 'address', ...ADDRESS_LIMIT },
          { name: 'default', ...ACCOUNT_LIMITS.sign_in },
        ],
        errorMessage: (_context, { timeToBlockExpire }) => {
          const remainingMinutes = Math.ceil(timeToBlockExpire / 60);
          return `Too many attempts. Try again in ${pluralize('minute', remainingMinutes, true)}`;
        },
      }),
    }),
  ],
  exports: [ThrottleCountersModule],
})
export class ThrottlingModule {}
