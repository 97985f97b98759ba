import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';

import { TaskTagLine } from '@/components/tasks/TaskTagLine';
import { Avatar } from '@/ui/Avatar';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { IconLine } from '@/ui/IconLine';
import { Column, Divider, Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing, useTheme } from '@/ui/theme';

const ARTWORK_WIDTH = 350;
const MAX_SCALE = 1.15;
/** A lower frame shows the task alone, because the whole collage would be too small to read. */
const MIN_COLLAGE_FRAME_HEIGHT = 300;

function TaskSample(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'illustration' });
  const styles = useStyles();
  return (
    <Column style={[styles.card, styles.task]}>
      <Row justify="space-between">
        <Chip label={t('taskType')} icon="biotech" hue="sky" />
        <IconLine icon="event">{t('dates')}</IconLine>
      </Row>
      <Text variant="cardTitle">{t('title')}</Text>
      <Text variant="secondary" tone="default">
        {t('objective')}
      </Text>
      <TaskTagLine task={{ fields: [t('field')], sharedTags: [t('field'), t('method')] }} />
      <Divider />
      <Row gap="sm">
        <Avatar id="lena" name={t('owner')} size={26} />
        <Text variant="secondary" grow>
          {t('owner')}
        </Text>
        <IconLine icon="description">{t('proposals')}</IconLine>
        <Chip label="4" icon="lightbulb-fill" hue="amber" selected />
      </Row>
    </Column>
  );
}

function ResponseSamples(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'illustration' });
  const styles = useStyles();
  const { hues } = useTheme();
  return (
    <>
      <View style={[styles.card, styles.proposal]}>
        <ListRow
          compact
          title={t('proposal')}
          subtitle={t('proposerDetails')}
          leading={<Avatar id="maya" name={t('proposer')} />}
        />
      </View>
      <Row style={styles.similarIdea}>
        <Icon name="lightbulb-fill" size={22} color={hues.amber.icon} />
        <Text hue="amber" weight="medium">
          {t('similarIdea')}
        </Text>
      </Row>
    </>
  );
}

/** A decorative collage that scales to the space that the screen's text leaves. */
export function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [artworkHeight, setArtworkHeight] = useState<number>();
  const isFrameLow = frame !== undefined && frame.height < MIN_COLLAGE_FRAME_HEIGHT;
  const scale =
    frame && artworkHeight
      ? Math.min(frame.width / ARTWORK_WIDTH, frame.height / artworkHeight, MAX_SCALE)
      : 1;

  return (
    <View aria-hidden style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <LinearGradient
        colors={colors.heroGradient}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.gradient}
      />
      <View
        style={[styles.artwork, { transform: [{ scale }] }]}
        onLayout={(event) => setArtworkHeight(event.nativeEvent.layout.height)}
      >
        <TaskSample />
        {!isFrameLow && <ResponseSamples />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, hues }) => ({
  frame: {
    flex: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0 },
  artwork: {
    position: 'absolute',
    width: ARTWORK_WIDTH,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 24,
  },
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  task: { transform: [{ rotate: '-3deg' }] },
  proposal: { marginLeft: spacing.xl, transform: [{ rotate: '2deg' }] },
  similarIdea: {
    alignSelf: 'flex-start',
    paddingVertical: spacing.lg,
    paddingLeft: spacing.card,
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: hues.amber.control,
    transform: [{ rotate: '-2deg' }],
  },
}));
